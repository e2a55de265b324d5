/** The same keys, but for English's singular forms, which Japanese does not have. */
type Japanese<English> = English extends string | string[]
  ? English
  : {[Key in keyof English as Exclude<Key, `${string}_one`>]: Japanese<English[Key]>};

export const defineStrings = <English>(en: English, ja: NoInfer<Japanese<English>>) => ({en, ja});
