import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount, formatRegion, SCORE_POINTS, scoreCompany } from '@tackline/domain';
import {
    ActionButton,
    AppText,
    Card,
    Chip,
    ChipRow,
    IconTile,
    Notice,
    Pill,
    Row,
    Section,
} from '../../components';
import { useIcps } from '../../src/api/targets';
import { useSession } from '../../src/context/SessionContext';
import { useLayout } from '../../src/hooks/useLayout';
import { TOUCH_SIZE, usePalette } from '../../src/theme';
import { icpTexts } from '../target/icpTexts';
import FactSheet from './FactSheet';
import ScoreBadge from './ScoreBadge';
import { scoreLook } from './scoreLook';

const PARTS = {
    industry: { label: 'Industry', fact: 'industry', found: company => company.industry },
    employees: {
        label: 'Size',
        fact: 'employees',
        found: ({ employees }) => employees !== null && formatCount(employees),
    },
    region: { label: 'Region', fact: 'region', found: company => formatRegion(company.region) },
    keyword: {
        label: 'Keywords',
        fact: 'description',
        found: (company, icp) =>
            icp.keywords
                .filter(word => scoreCompany(company, { keywords: [word] }).score)
                .join(', '),
    },
};

const OUTCOMES = {
    met: { text: 'Met', icon: 'checkmark', tone: 'success' },
    missed: { text: 'Missed', icon: 'close', tone: 'secondary' },
    unknown: { text: 'Unknown', icon: 'help', tone: 'warning' },
};

const ScoreBar = ({ parts, tone }) => {
    const palette = usePalette();
    return (
        <Row gap={3} aria-hidden>
            {Object.entries(SCORE_POINTS).map(([part, flex]) => {
                const backgroundColor = palette[parts[part] === 'met' ? tone : 'border'];
                return <View key={part} style={[styles.share, { flex, backgroundColor }]} />;
            })}
        </Row>
    );
};

const Part = ({ part, outcome, company, icp, onFill }) => {
    const { label, found } = PARTS[part];
    const { text, icon, tone } = OUTCOMES[outcome];
    const { largeText } = useLayout();
    const value = found(company, icp);
    const wanted = icpTexts(icp)[part];
    return (
        <Row gap={12}>
            {!largeText && <IconTile icon={icon} tone={tone} size={32} round />}
            <View style={styles.texts}>
                <AppText bold lines={2}>
                    {value ? `${label}: ${value}` : label}
                </AppText>
                <AppText kind="small" lines={3}>
                    {wanted ? `Looking for ${wanted}` : 'Not part of this ICP'}
                </AppText>
                {outcome === 'unknown' && onFill && (
                    <ActionButton
                        look="quiet"
                        compact
                        title="Fill in"
                        label={`Fill in ${label.toLowerCase()}`}
                        style={styles.fill}
                        onPress={() => onFill(PARTS[part].fact)}
                    />
                )}
            </View>
            <View>
                <Pill
                    tone={tone}
                    text={outcome === 'met' ? `${text} +${SCORE_POINTS[part]}` : text}
                />
            </View>
        </Row>
    );
};

/** The four parts of a company's score. It is worked out here, so an edit shows at once. */
const WhyThisScore = ({ company }) => {
    const navigation = useNavigation();
    const mine = useSession().uid === company.ownerId;
    const { rows: icps, status } = useIcps();
    const [icpId, setIcpId] = useState(null);
    const [fact, setFact] = useState(null);
    const results = useMemo(
        () =>
            icps
                .map(icp => ({ icp, ...scoreCompany(company, icp) }))
                .sort((a, b) => b.score - a.score || a.icp.createdAt - b.icp.createdAt),
        [company, icps],
    );

    if (results.length === 0) {
        return status === 'ready' ? (
            <Notice
                text="Set up an ICP in Target to score this company."
                action={{ title: 'Open Target', onPress: () => navigation.navigate('Target') }}
            />
        ) : null;
    }
    const { icp, score, parts } = results.find(each => each.icp.id === icpId) ?? results[0];
    const { tone, verdict } = scoreLook(score);
    // A description is long enough to deserve a page, which asks before it is discarded.
    const fill = name =>
        name === 'description'
            ? navigation.navigate('CompanyForm', { id: company.id })
            : setFact(name);

    return (
        <Section title="Why this score">
            {results.length > 1 && (
                <ChipRow>
                    {results.map(each => (
                        <Chip
                            key={each.icp.id}
                            role="radio"
                            text={`${each.icp.name} · ${each.score}`}
                            selected={each.icp === icp}
                            onPress={() => setIcpId(each.icp.id)}
                        />
                    ))}
                </ChipRow>
            )}
            <Card style={styles.card}>
                <Row gap={12}>
                    <ScoreBadge large score={score} />
                    <View style={styles.texts}>
                        <AppText kind="row">{verdict}</AppText>
                        <AppText kind="small">{`${score} of 100 for ${icp.name}`}</AppText>
                    </View>
                </Row>
                <ScoreBar parts={parts} tone={tone} />
                {Object.entries(parts).map(([part, outcome]) => (
                    <Part
                        key={part}
                        part={part}
                        outcome={outcome}
                        company={company}
                        icp={icp}
                        onFill={mine && fill}
                    />
                ))}
                {!company.ownerId && Object.values(parts).includes('unknown') && (
                    <AppText kind="small">Save this company to fill in what’s unknown.</AppText>
                )}
            </Card>
            {fact && <FactSheet company={company} fact={fact} onClose={() => setFact(null)} />}
        </Section>
    );
};

const styles = StyleSheet.create({
    card: { gap: 14 },
    texts: { flex: 1 },
    share: { height: 6, borderRadius: 3 },
    fill: {
        alignSelf: 'flex-start',
        paddingHorizontal: 0,
        minWidth: TOUCH_SIZE,
        justifyContent: 'flex-start',
        marginVertical: -8,
    },
});

export default WhyThisScore;
