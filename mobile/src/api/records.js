import { useBound } from './live';

const actions = { deleteRecord: (store, collection, id) => store.remove(collection, id) };

export const useRecordActions = () => useBound(actions);
