import { ActivityIndicator, StyleSheet } from 'react-native';
import { NEEDS_CONNECTION } from '@tackline/domain';
import { usePalette } from '../src/theme';
import EmptyState from './EmptyState';

const STATES = {
    offline: {
        icon: 'cloud-offline',
        tone: 'warning',
        title: NEEDS_CONNECTION,
        hint: 'This isn’t on your phone yet. It loads as soon as you’re back online.',
    },
    error: {
        icon: 'alert-circle',
        tone: 'error',
        title: 'Couldn’t load this',
        hint: 'The server didn’t answer as expected.',
    },
    missing: {
        icon: 'help-circle',
        tone: 'blue',
        title: 'Not found',
        hint: 'It may have been deleted, or it belongs to another team.',
    },
};

/** What stands in for a list or a record whose status is not 'ready'. */
const LoadState = ({ status, onRetry }) => {
    const palette = usePalette();
    return status === 'loading' ? (
        <ActivityIndicator
            aria-label="Loading"
            size="large"
            color={palette.purple}
            style={styles.spinner}
        />
    ) : (
        <EmptyState
            {...STATES[status]}
            action={status === 'error' ? { title: 'Retry', onPress: onRetry } : undefined}
        />
    );
};

const styles = StyleSheet.create({ spinner: { padding: 40 } });

export default LoadState;
