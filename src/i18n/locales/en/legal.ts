export const legal = {terms: 'Terms', privacy: 'Privacy Policy', rules: 'Community Rules'} as const;
