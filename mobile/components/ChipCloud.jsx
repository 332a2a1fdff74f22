import { StyleSheet, View } from 'react-native';

/** Chips that wrap. Their touch targets already keep the lines apart. */
const ChipCloud = props => <View style={styles.cloud} {...props} />;

const styles = StyleSheet.create({
    cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});

export default ChipCloud;
