import { setTimeout as sleep } from 'node:timers/promises';
import axe from 'axe-core';

const STILL_MS = 80;
const GRAVE = ['serious', 'critical'];

/** React Navigation lists its containers here for developer tools. */
export const exposeNavigation = page =>
    page.addInitScript(() => {
        window.REACT_NAVIGATION_DEVTOOLS = new Map();
    });

/** The focused route of each navigator, outermost first, and every route that they register. */
const readRoutes = () => {
    const container = [...window.REACT_NAVIGATION_DEVTOOLS.keys()].at(-1);
    const routes = { shown: [], registered: [] };
    for (let state = container.getRootState(); state; state = state.routes[state.index].state) {
        routes.shown.push(state.routes[state.index].name);
        routes.registered.push(...state.routeNames);
    }
    return routes;
};

/** The text on show and where the sheets and dialogs stand, or null while something loads. */
const readScene = () => {
    const shown = selector =>
        [...document.querySelectorAll(selector)].filter(
            element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
        );
    const text = document.body.innerText;
    const opacityOf = element =>
        element ? getComputedStyle(element).opacity * opacityOf(element.parentElement) : 1;
    const overlays = shown('[role$="dialog"]');
    // A long list keeps a spinner below its last row.
    const inView = element => element.getBoundingClientRect().top < innerHeight;
    const loading =
        shown('[aria-label="Loading"]').some(inView) || /(Loading|Checking)…/.test(text);
    return loading || overlays.some(overlay => opacityOf(overlay) < 1)
        ? null
        : [text, ...overlays.map(overlay => overlay.getBoundingClientRect().top)].join();
};

const settle = async page => {
    for (let before; ; await sleep(STILL_MS)) {
        const scene = await (await page.waitForFunction(readScene)).jsonValue();
        if (scene === before) {
            return;
        }
        before = scene;
    }
};

/** How many large, solid surfaces are light. */
const countLightSurfaces = () =>
    [...document.querySelectorAll('#root *')]
        .filter(element => element.offsetWidth > 200 && element.offsetHeight > 40)
        .map(element => getComputedStyle(element).backgroundColor)
        .filter(colour => /^rgb\(/.test(colour) && colour.match(/\d+/g).every(part => part > 200))
        .length;

const graveViolations = async page => {
    if (!(await page.evaluate(() => 'axe' in window))) {
        await page.evaluate(axe.source);
    }
    const violations = await page.evaluate(
        async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
    );
    return violations
        .filter(({ impact }) => GRAVE.includes(impact))
        .flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) =>
                `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(
                    /\s+/g,
                    ' ',
                ),
            ),
        );
};

/** Waits until the screen has loaded and stands still, then says what it is and how it looks. */
export const inspect = async page => {
    await settle(page);
    return {
        ...(await page.evaluate(readRoutes)),
        theme: (await page.evaluate(countLightSurfaces)) ? 'light' : 'dark',
        violations: await graveViolations(page),
    };
};
