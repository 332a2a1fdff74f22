import { button } from './dom.js';

const SIZES = { 'Small phone': [360, 740], Phone: [390, 844], Tablet: [1180, 820] };
const MARGIN = 52;

const frame = document.querySelector('iframe');
const stage = frame.parentElement;

const fit = () => {
    const scale = Math.min(
        1,
        (stage.clientWidth - MARGIN) / frame.width,
        (stage.clientHeight - MARGIN) / frame.height,
    );
    frame.style.transform = `scale(${scale})`;
};
new ResizeObserver(fit).observe(stage);

const sizeButtons = Object.keys(SIZES).map(name => button(name, () => resize(name)));

const resize = name => {
    [frame.width, frame.height] = SIZES[name];
    sizeButtons.forEach(each => (each.ariaPressed = each.textContent === name));
    fit();
};
resize('Phone');

// The app is told that it is offline, as a phone would tell it. The network itself stays up.
const airplane = button('Airplane mode', () => {
    const on = airplane.ariaPressed !== 'true';
    const app = frame.contentWindow;
    Object.defineProperty(app.navigator, 'onLine', { configurable: true, value: !on });
    app.dispatchEvent(new Event(on ? 'offline' : 'online'));
    airplane.ariaPressed = on;
});
frame.addEventListener('load', () => (airplane.ariaPressed = false));

const restart = button('Restart the app', () => (frame.src = '/'));

document.getElementById('frame').append(...sizeButtons, airplane, restart);
