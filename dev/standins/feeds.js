export default { name: 'feeds', start: () => {} };
