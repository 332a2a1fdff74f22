import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { countOf, podcastSentences, podcastTurns } from '@tackline/domain';
import { AppText, Card, Glyph, IconButton, Meter, Row } from '../../components';
import { useStyles } from '../../src/theme';
import DocumentPage from './DocumentPage';
import { useReadAloud } from './useReadAloud';

const SPEAKER_TONES = ['purple', 'blue'];
const ROOM_ABOVE = 220;

const Player = ({ reader, share, title, caption }) => {
    const styles = useStyles(stylesFor);
    const playing = reader.status === 'playing';
    return (
        <Card style={styles.player}>
            <IconButton
                filled
                icon={playing ? 'pause' : 'play'}
                label={playing ? 'Pause' : 'Play'}
                onPress={playing ? reader.pause : reader.play}
            />
            <View style={styles.track}>
                <Row>
                    <AppText bold grow lines={1}>
                        {title}
                    </AppText>
                    <AppText kind="small">{caption}</AppText>
                </Row>
                <Meter label="Preview progress" tone="purple" share={share} />
            </View>
            <IconButton
                icon="stop-circle"
                size={32}
                label="Stop"
                disabled={reader.status === 'stopped'}
                onPress={reader.stop}
            />
        </Card>
    );
};

const Turn = ({ turn, current, ...props }) => {
    const styles = useStyles(stylesFor);
    const tone = SPEAKER_TONES[turn.speaker];
    return (
        <Card
            stripe={current ? tone : undefined}
            aria-current={current}
            accessibilityHint="Plays from here"
            style={[
                styles.turn,
                turn.speaker ? styles.second : styles.first,
                current && styles[tone],
            ]}
            {...props}
        >
            <Row gap={6} style={styles.speaker}>
                <AppText kind="label" tone={tone}>
                    {turn.name}
                </AppText>
                {current && <Glyph name="volume-high" size={16} tone={tone} />}
            </Row>
            <AppText>{turn.text}</AppText>
        </Card>
    );
};

const PodcastPage = ({ document }) => {
    const styles = useStyles(stylesFor);
    const turns = useMemo(() => podcastTurns(document.text), [document.text]);
    const sentences = useMemo(() => podcastSentences(turns), [turns]);
    const reader = useReadAloud(sentences);
    const current = reader.status === 'stopped' ? undefined : sentences[reader.at]?.turn;

    const scroll = useRef(null);
    const tops = useRef({});
    const noteTop = key => event => {
        tops.current[key] = event.nativeEvent.layout.y;
    };
    useEffect(() => {
        if (current !== undefined) {
            const y = tops.current.script + tops.current[current] - ROOM_ABOVE;
            scroll.current.scrollTo({ y: Math.max(0, y) });
        }
    }, [current]);

    const player = turns.length > 0 && (
        <Player
            reader={reader}
            share={reader.at / sentences.length}
            title={turns[current]?.name ?? 'Preview'}
            caption={
                turns[current]
                    ? `Line ${current + 1} of ${turns.length}`
                    : countOf(turns.length, 'line')
            }
        />
    );

    return (
        <DocumentPage document={document} scrollRef={scroll} footer={player}>
            <View style={styles.script} onLayout={noteTop('script')}>
                {turns.map((turn, index) => (
                    <Turn
                        key={index}
                        turn={turn}
                        current={index === current}
                        onLayout={noteTop(index)}
                        onPress={() =>
                            reader.play(sentences.findIndex(each => each.turn === index))
                        }
                    />
                ))}
            </View>
        </DocumentPage>
    );
};

const stylesFor = palette => ({
    script: { gap: 8 },
    turn: { gap: 2, paddingVertical: 10 },
    speaker: { minHeight: 18 },
    first: { marginRight: 24 },
    second: { marginLeft: 24 },
    purple: { borderColor: palette.purple },
    blue: { borderColor: palette.blue },
    player: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 10 },
    track: { flex: 1, gap: 6 },
});

export default PodcastPage;
