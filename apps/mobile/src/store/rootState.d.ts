/** Global, so that a slice's sagas can name the whole state without importing the store. */
type RootState = ReturnType<typeof import("./features").rootReducer>;
