export const OWNER = ['record owner'];
export const MEMBERS = ['teammate', 'team owner', ...OWNER];

export const long = length => 'x'.repeat(length);
export const each = (field, ...values) => values.map(value => ({ [field]: value }));
export const badNames = field => each(field, '', '   ', long(121), 7, null);

export const shown = { read: MEMBERS, list: MEMBERS };
export const shared = { ...shown, create: MEMBERS, update: OWNER };
