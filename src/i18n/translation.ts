type SingularKey = `${string}_one`;

/** The keys of `Source`. Singular forms are optional because Chinese has none. */
export type Translation<Source> = Source extends string
  ? string
  : { [Key in Exclude<keyof Source, SingularKey>]: Translation<Source[Key]> } & {
      [Key in Extract<keyof Source, SingularKey>]?: string;
    };
