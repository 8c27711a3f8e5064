/** Stands for a folder in the app's documents. Its real path changes with every install on iOS. */
export const ON_DEVICE = 'file:///documents/media/';
