// On a phone, a gesture that starts from a long press keeps the finger. A browser would hand it to
// scrolling at its first movement, and the board's cards could not be dragged by touch.

const LONG_PRESS_MS = 280;

let touchedAt = 0;

document.addEventListener('touchstart', event => {
    touchedAt = event.timeStamp;
});

document.addEventListener(
    'touchmove',
    event =>
        event.cancelable && event.timeStamp - touchedAt > LONG_PRESS_MS && event.preventDefault(),
    { passive: false },
);
