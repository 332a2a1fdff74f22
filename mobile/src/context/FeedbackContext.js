import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * - `notify(message, { tone, action: { label, onPress } })` shows a toast.
 * - `confirm({ title, message, action, cancel, danger })` asks, and resolves to the answer.
 * - `attempt(work)` runs `work` and shows its failure as a toast. Resolves to whether it worked.
 * - `explain(error)` gives the AppError to show, and reports one that was not expected.
 */
export const useFeedback = () => useContext(FeedbackContext);
