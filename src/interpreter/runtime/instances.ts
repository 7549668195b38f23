type Fields<Instance> = {
  [Key in keyof Instance as Instance[Key] extends CallableFunction ? never : Key]: Instance[Key];
};

/**
 * Makes `fields` an instance of the class of `prototype`. Hermes fills in an object literal about
 * four times as fast as a constructor adds the same properties, which matters for the classes that
 * programs create by the hundred thousand.
 */
export function createInstance<Instance extends object>(
  prototype: Instance,
  fields: Fields<Instance>
): Instance {
  return Object.setPrototypeOf(fields, prototype);
}
