/** A string matches a control's whole name, or its start up to a comma. */
export const namePattern = (name: string | RegExp): RegExp =>
  typeof name === 'string'
    ? new RegExp(`^${name.replace(/[^\w\s]/g, '\\$&')}(,|$)`)
    : name;
