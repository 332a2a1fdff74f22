export const chunk = (items, size) =>
    Array.from({ length: Math.ceil(items.length / size) }, (unused, index) =>
        items.slice(index * size, (index + 1) * size),
    );
