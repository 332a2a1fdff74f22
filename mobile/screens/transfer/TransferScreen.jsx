import { useState } from 'react';
import { EXPORT_KIND_LABELS, jobsOfTypeQuery } from '@tackline/domain';
import { Card, DetailBody, ListSection, OptionRow, Page, Section } from '../../components';
import { useList } from '../../src/api/live';
import { useSession } from '../../src/context/SessionContext';
import ExportSheet from './ExportSheet';
import ImportRow from './ImportRow';
import { KIND_LOOKS } from './looks';
import PickFileCard from './PickFileCard';

const IMPORTS_SHOWN = 5;

const TransferScreen = () => {
    const { uid } = useSession();
    const imports = useList(jobsOfTypeQuery({ ownerId: uid, type: 'import' }), {
        pageSize: IMPORTS_SHOWN,
    });
    const [exporting, setExporting] = useState(null);

    return (
        <Page title="Import and export">
            <DetailBody
                summary={
                    <>
                        <PickFileCard />
                        <ListSection
                            title="Recent imports"
                            small
                            list={imports}
                            renderRow={job => <ImportRow job={job} />}
                            empty="Your imports of the last 30 days show here."
                        />
                    </>
                }
            >
                <Section title="Export as CSV" small>
                    <Card flush>
                        {Object.entries(EXPORT_KIND_LABELS).map(([kind, label]) => (
                            <OptionRow
                                key={kind}
                                label={`Export ${label.toLowerCase()}`}
                                opens
                                onPress={() => setExporting(kind)}
                                {...KIND_LOOKS[kind]}
                            />
                        ))}
                    </Card>
                </Section>
            </DetailBody>
            {exporting && <ExportSheet kind={exporting} onClose={() => setExporting(null)} />}
        </Page>
    );
};

export default TransferScreen;
