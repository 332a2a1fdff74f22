/** An element. Children that are strings stay text. */
export const element = (tag, ...children) => {
    const made = document.createElement(tag);
    made.append(...children);
    return made;
};

const FAILURE_MS = 3000;

/** A button that is off while its action runs, and says why for a moment when that fails. */
export const button = (label, action) => {
    const made = element('button', label);
    made.addEventListener('click', async () => {
        made.disabled = true;
        try {
            await action();
        } catch (error) {
            made.textContent = error.message;
            setTimeout(() => (made.textContent = label), FAILURE_MS);
        }
        made.disabled = false;
    });
    return made;
};

export const request = async (url, body) => {
    const response = await fetch(
        url,
        body && {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(body),
        },
    );
    if (!response.ok) {
        throw new Error(`Failed with status ${response.status}`);
    }
    return response.json();
};

/** Keeps a section filled with one article per item at `url`. */
export const liveSection = (id, url, draw) => {
    const list = document.getElementById(id).appendChild(element('div'));
    let shown;
    const refresh = async () => {
        const items = await request(url).finally(() => setTimeout(refresh, 1500));
        if (JSON.stringify(items) !== shown) {
            shown = JSON.stringify(items);
            list.replaceChildren(
                ...(items.length
                    ? items.map(item => element('article', ...draw(item)))
                    : ['None yet.']),
            );
        }
    };
    refresh();
};
