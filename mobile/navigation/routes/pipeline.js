import NoteFormScreen from '../../screens/notes/NoteFormScreen';
import OpportunityFormScreen from '../../screens/pipeline/OpportunityFormScreen';
import OpportunityScreen from '../../screens/pipeline/OpportunityScreen';

export const pipelineRoutes = {
    NoteForm: NoteFormScreen,
    Opportunity: OpportunityScreen,
    OpportunityForm: OpportunityFormScreen,
};
