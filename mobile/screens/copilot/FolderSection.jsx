import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyNote, OptionRow, Section } from '../../components';
import { useChatActions, useFolders } from '../../src/api/conversations';
import NameSheet from './NameSheet';

/** The folders, and the heading of the conversations that follow them. */
const FolderSection = ({ onOpen }) => {
    const folders = useFolders();
    const { addFolder } = useChatActions();
    const [adding, setAdding] = useState(false);
    return (
        <View style={styles.sections}>
            <Section
                title="Folders"
                action={{ title: 'New folder', icon: 'add', onPress: () => setAdding(true) }}
            >
                {folders.rows.length > 0 ? (
                    <Card flush>
                        {folders.rows.map(({ id, name }) => (
                            <OptionRow
                                key={id}
                                label={name}
                                icon="folder"
                                opens
                                onPress={() => onOpen(id)}
                            />
                        ))}
                        {folders.hasMore && (
                            <OptionRow label="Show more" onPress={folders.loadMore} />
                        )}
                    </Card>
                ) : (
                    <EmptyNote
                        icon="folder"
                        text="Keep conversations together by account or topic."
                    />
                )}
            </Section>
            <Section title="Conversations" />
            {adding && (
                <NameSheet title="New folder" onSave={addFolder} onClose={() => setAdding(false)} />
            )}
        </View>
    );
};

const styles = StyleSheet.create({ sections: { gap: 20, paddingTop: 6 } });

export default FolderSection;
