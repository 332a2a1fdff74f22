export const many = (count, make = String) =>
    Array.from({ length: count }, (unused, index) => make(index));
