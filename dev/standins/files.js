export default { name: 'files', start: () => {} };
