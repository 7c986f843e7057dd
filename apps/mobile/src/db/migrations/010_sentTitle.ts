export const sentTitleColumn = `
-- The flight's title when the server last heard of it.
ALTER TABLE uploads ADD COLUMN sent_title TEXT;
`;
