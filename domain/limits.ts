export const MIN_VALUES = 2;
export const MAX_VALUES = 100_000;
/** Below this size every variance and interval limit fits in a double. */
export const MAX_MAGNITUDE = 1e150;
export const MIN_VARIABLES = 2;
export const MAX_VARIABLES = 30;
/** Of the labels in a group column. */
export const MIN_GROUPS = 2;
export const MAX_GROUPS = 30;
export const MAX_FOLDER_NAME = 60;
export const MAX_NAME = 80;
export const MAX_FILE_BYTES = 5 * 1024 * 1024;
/** Of folders, and of each kind of item in a folder. It keeps every index under 1 MB. */
export const MAX_ITEMS = 1000;
/** Of one sample. Their places are kept in its folder's index. */
export const MAX_EXCLUDED = 1000;
