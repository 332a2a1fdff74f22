import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';
import { idField, LINK_SCHEME, LINK_SEGMENTS } from '@tackline/domain';

const LINKED_TYPES = {
    Company: 'company',
    Opportunity: 'opportunity',
    Contact: 'contact',
    Chat: 'conversation',
    Document: 'document',
};

const config = {
    screens: {
        Tabs: { screens: { Coach: '' } },
        // The id is optional because a new chat has none yet.
        ...Object.fromEntries(
            Object.entries(LINKED_TYPES).map(([name, type]) => [
                name,
                `${LINK_SEGMENTS[type]}/:id?`,
            ]),
        ),
    },
};

// The host is not checked here: the system hands over only the domain that the build claims.
const RECORD_PATH = new RegExp(
    `^(?:${LINK_SCHEME}/?|https?://[^/?#]+/)((?:${Object.values(LINK_SEGMENTS).join('|')})/[^/?#]+)`,
);

const BROKEN_LINK = { name: 'BrokenLink' };

/** The screen that a link opens, or null when it names no record. Only its id is passed on. */
export const routeForLink = url => {
    const path = url?.match(RECORD_PATH)?.[1];
    if (!path) {
        return null;
    }
    try {
        const { name, params } = findFocusedRoute(getStateFromPath(path, config));
        return { name, params: { id: v.parse(idField(), params.id) } };
    } catch {
        return BROKEN_LINK;
    }
};

/** Links come in through useWaitingLink, so the container does not listen for them itself. */
export const linking = {
    config,
    prefixes: [LINK_SCHEME],
    getInitialURL: () => null,
    subscribe: () => undefined,
};
