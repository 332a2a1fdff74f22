import LoadState from './LoadState';
import Page from './Page';

/** Renders `children(record)` for what `useRecord` gives, or a page that says why it cannot. */
const RecordGate = ({ title, result, children }) =>
    result.record ? (
        children(result.record)
    ) : (
        <Page title={title}>
            <LoadState status={result.status} onRetry={result.refresh} />
        </Page>
    );

export default RecordGate;
