export const clipboard = { copy: text => navigator.clipboard.writeText(text) };

const share = async data => {
    if (!navigator.share) {
        await clipboard.copy(data.text ?? data.url);
        return 'copied';
    }
    return navigator.share(data).then(
        () => 'shared',
        () => 'dismissed',
    );
};

export const sharing = {
    shareText: share,
    shareLink: share,
    async shareFile({ name, url }) {
        const href = URL.createObjectURL(await (await fetch(url)).blob());
        Object.assign(document.createElement('a'), { href, download: name }).click();
        return 'shared';
    },
};
