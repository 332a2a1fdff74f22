import { button } from './dom.js';

const resize = (width, height) => () =>
    Object.assign(document.querySelector('iframe'), { width, height });

document
    .getElementById('frame')
    .append(
        button('Small phone', resize(360, 740)),
        button('Phone', resize(390, 844)),
        button('Tablet', resize(1180, 820)),
    );
