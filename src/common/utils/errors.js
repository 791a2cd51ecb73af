import i18n from '../../i18n';

/** Translates `error.code` with errors.json. The server's own `message` is never shown. */
export const getErrorMessage = (error) => i18n.t([`errors.${error?.code}`, 'errors.unknown']);
