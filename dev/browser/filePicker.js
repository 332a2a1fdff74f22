export const filePicker = {
    pick: ({ extensions }) =>
        new Promise(resolve => {
            const accept = extensions.map(extension => `.${extension.replace('.', '')}`).join();
            const input = Object.assign(document.createElement('input'), { type: 'file', accept });
            input.addEventListener('cancel', () => resolve(null));
            input.addEventListener('change', () => {
                const [file] = input.files;
                resolve({
                    name: file.name,
                    size: file.size,
                    type: file.type,
                    read: async () => file,
                });
            });
            input.click();
        }),
};
