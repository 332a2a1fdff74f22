import Share from 'react-native-share';

const open = async options =>
    (await Share.open({ ...options, failOnCancel: false })).success ? 'shared' : 'dismissed';

const base64Of = blob =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });

export const sharing = {
    shareText: ({ title, text }) => open({ title, subject: title, message: text }),
    shareLink: ({ title, url }) => open({ title, url }),
    async shareFile({ name, type, url }) {
        const response = await fetch(url);
        if (!response.ok) {
            throw new Error(`The download failed with status ${response.status}`);
        }
        const data = `data:${type};base64,${await base64Of(await response.blob())}`;
        return open({
            title: name,
            type,
            urls: [data],
            filenames: [name],
            useInternalStorage: true,
        });
    },
};
