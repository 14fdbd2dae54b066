export const CREATE_GAME_TABLES = [];
