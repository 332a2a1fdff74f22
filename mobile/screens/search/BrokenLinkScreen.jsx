import { LoadState, Page } from '../../components';

/** For a link whose id no record could have. */
const BrokenLinkScreen = () => (
    <Page title="Link">
        <LoadState status="missing" />
    </Page>
);

export default BrokenLinkScreen;
