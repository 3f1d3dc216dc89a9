export const LINK_PREFIX = 'bobbin://';
