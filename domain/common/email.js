const LOCAL_WORD = /^[\p{L}\p{N}\p{M}!#$%&'*+/=?^_`{|}~-]+$/u;
const HOST_LABEL = /^(?!-)[\p{L}\p{N}\p{M}-]{1,63}$/u;

/** One bare address, as RFC 5321 sizes it: no display name, list, quoting or IP literal. */
export const isEmail = text => {
    if (typeof text !== 'string' || text.length > 254) {
        return false;
    }
    const [local, host = '', ...extra] = text.split('@');
    const labels = host.split('.');
    return (
        extra.length === 0 &&
        local.length <= 64 &&
        local.split('.').every(word => LOCAL_WORD.test(word)) &&
        labels.length > 1 &&
        labels.every(label => HOST_LABEL.test(label) && !label.endsWith('-')) &&
        /^(xn--.+|[^\d-]{2,})$/.test(labels[labels.length - 1])
    );
};

export const emailKey = address => address.trim().toLowerCase();
