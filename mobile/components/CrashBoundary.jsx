import { Component } from 'react';
import { View } from 'react-native';
import { useStyles } from '../src/theme';
import EmptyState from './EmptyState';

const CrashPage = ({ onRetry }) => (
    <View style={useStyles(stylesFor).page}>
        <EmptyState
            icon="warning"
            tone="error"
            title="Something went wrong"
            hint="Your saved changes are safe on this phone."
            action={{ title: 'Start again', onPress: onRetry }}
        />
    </View>
);

class CrashBoundary extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.crashed ? (
            <CrashPage onRetry={() => this.setState({ crashed: false })} />
        ) : (
            this.props.children
        );
    }
}

const stylesFor = palette => ({
    page: { flex: 1, justifyContent: 'center', backgroundColor: palette.page },
});

export default CrashBoundary;
