/** The shape of a pt-BR resource, so that another language must have exactly the same keys. */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : Translation<Resource[Key]>;
};
