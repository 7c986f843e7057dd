export type Chapter = { title: string; sections: { heading: string; body: string }[] };

/** Chapters by their id. */
export type Manual = Partial<Record<string, Chapter>>;
