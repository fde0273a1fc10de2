// Browsers ship their own time zone data.
export {};
