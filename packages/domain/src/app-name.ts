export const APP_NAME = 'Overlap';
