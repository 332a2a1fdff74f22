import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components';
import { GUTTER } from '../../../src/theme';
import BoardColumn from './BoardColumn';
import DragLayer from './DragLayer';
import { boardGeometry, COLUMN_GAP } from './geometry';
import { useBoardDrag } from './useBoardDrag';

const Columns = ({ pipeline, onChoose, onDrop }) => {
    const navigation = useNavigation();
    const { stages } = pipeline;
    const { width, height, fontScale } = useWindowDimensions();
    const { left, right } = useSafeAreaInsets();
    const geometry = useMemo(
        () => boardGeometry({ width: width - left - right, height, fontScale }, stages.length),
        [width, left, right, height, fontScale, stages.length],
    );
    const onOpen = useCallback(
        deal => navigation.navigate('Opportunity', { id: deal.id }),
        [navigation],
    );
    const drag = useBoardDrag({ geometry, stages, onOpen, onChoose, onDrop });

    return (
        <GestureDetector gesture={drag.gesture}>
            <View collapsable={false} style={styles.board}>
                <Animated.ScrollView
                    ref={drag.scroller}
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={styles.columns}
                >
                    {stages.map(stage => (
                        <BoardColumn
                            key={stage}
                            pipeline={pipeline}
                            stage={stage}
                            geometry={geometry}
                            lifted={drag.lifted}
                            events={drag.cardEvents}
                        />
                    ))}
                </Animated.ScrollView>
                {drag.lifted && (
                    <DragLayer
                        drag={drag}
                        geometry={geometry}
                        home={stages.indexOf(drag.lifted.stage)}
                    />
                )}
            </View>
        </GestureDetector>
    );
};

/** The tablet's kanban. Totals from the server can be behind, so only a live count empties it. */
const Board = ({ empty, ...props }) =>
    props.pipeline.figures.all?.count === 0 && props.pipeline.served.length === 0 ? (
        <ScrollView keyboardShouldPersistTaps="handled">
            <EmptyState {...empty} />
        </ScrollView>
    ) : (
        <Columns {...props} />
    );

const styles = StyleSheet.create({
    board: { flex: 1, marginTop: 6, marginBottom: 10, overflow: 'hidden' },
    columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER },
});

export default Board;
