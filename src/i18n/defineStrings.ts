/**
 * One feature's strings. The type holds Japanese to exactly the English keys, `_one` forms included:
 * Hermes has no plural rules, so i18next asks for those in every language.
 */
export const defineStrings = <Strings>(strings: {en: Strings; ja: NoInfer<Strings>}) => strings;
