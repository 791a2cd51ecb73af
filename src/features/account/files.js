export const isImageFile = ({ contentType }) => contentType.startsWith('image/');

/** iOS types a file by its extension, which the uploaded name can lack or misstate. */
export const getCacheFileName = ({ contentType }) => `document.${contentType.split('/')[1]}`;
