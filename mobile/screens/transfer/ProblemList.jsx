import { View } from 'react-native';
import { countOf, formatCount } from '@tackline/domain';
import { AppText, Card, Pill, Row, Section } from '../../components';
import { useStyles } from '../../src/theme';

/** The first of a file's `problemCount` problems, each with its line and cause. */
const ProblemList = ({ problems, problemCount, action }) => {
    const styles = useStyles(stylesFor);
    return (
        problemCount > 0 && (
            <Section title={countOf(problemCount, 'problem')} action={action}>
                <Card flush>
                    {problems.map(({ line, message, refused }, index) => (
                        <View key={index} style={styles.problem}>
                            <Row>
                                <AppText bold grow>
                                    Line {formatCount(line)}
                                </AppText>
                                <Pill
                                    text={refused ? 'Row refused' : 'Row kept'}
                                    tone={refused ? 'error' : 'warning'}
                                />
                            </Row>
                            <AppText kind="small">{message}</AppText>
                        </View>
                    ))}
                </Card>
                {problemCount > problems.length && (
                    <AppText kind="small" tone="muted" center>
                        And {formatCount(problemCount - problems.length)} more. The import’s report
                        lists them all.
                    </AppText>
                )}
            </Section>
        )
    );
};

const stylesFor = palette => ({
    problem: { gap: 4, padding: 14, marginTop: -1, borderTopWidth: 1, borderColor: palette.border },
});

export default ProblemList;
