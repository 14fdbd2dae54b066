export const CREATE_TV_TABLES = [];
