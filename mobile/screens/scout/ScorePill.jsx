import { Pill } from '../../components';
import { scoreLook } from './scoreLook';

const ScorePill = ({ score }) => <Pill text={`Score ${score}`} tone={scoreLook(score).tone} />;

export default ScorePill;
