rules_version = '2';

// Everything is denied unless a rule below allows it. A client may write only the fields that a
// rule lists, so any other field (scores, roles, plans, send state) is the server's alone.
service cloud.firestore {
    match /databases/{database}/documents {

        // Who is asking

        function isUser(uid) {
            return request.auth != null && request.auth.uid == uid;
        }

        function caller() {
            return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
        }

        // Firebase accepts an ID token for an hour after its sign-in was revoked.
        function isCurrentSignIn(user) {
            return !('signInsValidFrom' in user)
                || request.auth.token.auth_time >= user.signInsValidFrom;
        }

        function hasLivePlanIn(user, teamId) {
            return user.teamId == teamId && isCurrentSignIn(user)
                && (user.subscriptionStatus == 'active'
                    || (user.subscriptionStatus == 'trial' && user.trialEndsAt > request.time));
        }

        function isMember(teamId) {
            return request.auth != null && hasLivePlanIn(caller(), teamId);
        }

        // Values

        function isText(value, most) {
            return value is string && value.size() <= most;
        }

        function isName(value) {
            return isText(value, 120) && value.trim().size() > 0;
        }

        function isId(value) {
            return value is string && value.matches('[^/]{1,300}');
        }

        function isIdOrNull(value) {
            return value == null || isId(value);
        }

        function isList(value, most) {
            return value is list && value.size() <= most;
        }

        function isIds(value, most) {
            return isList(value, most) && value.join('').matches('[^/]*');
        }

        function isTags(value) {
            return isList(value, 30) && value.join('').size() <= 3600;
        }

        function isCountOrNull(value) {
            return value == null || (value is int && value >= 0);
        }

        function isDayOrNull(value) {
            return value == null
                || value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
        }

        function isSearchable(record) {
            return record.terms is map && record.terms.size() <= 1500
                && isText(record.nameKey, 2500);
        }

        // Writes

        // An edit dated far ahead would win every later conflict.
        function isStamped(record) {
            return record.syncedAt == request.time
                && record.updatedAt is int && record.updatedAt <= request.time.toMillis() + 300000
                && record.fieldTimes is map && record.fieldTimes.size() <= 40;
        }

        function creates(teamId, fields) {
            let record = request.resource.data;
            return isMember(teamId) && isUser(record.ownerId) && record.teamId == teamId
                && record.createdAt == record.updatedAt && isStamped(record)
                && record.keys().hasOnly(fields.concat(
                    ['teamId', 'ownerId', 'createdAt', 'updatedAt', 'syncedAt', 'fieldTimes']));
        }

        function changesOnly(fields) {
            return isStamped(request.resource.data)
                && request.resource.data.diff(resource.data).affectedKeys()
                    .hasOnly(fields.concat(['updatedAt', 'syncedAt', 'fieldTimes']));
        }

        function ownerChanges(teamId, fields) {
            return isMember(teamId) && isUser(resource.data.ownerId) && changesOnly(fields);
        }

        match /users/{uid} {
            function isProfile(user) {
                return isName(user.name) && isName(user.companyName)
                    && user.theme in ['system', 'light', 'dark'] && isText(user.timeZone, 64)
                    && isText(user.signature, 2000) && isCountOrNull(user.onboardedAt);
            }

            // A missing record may be read, so that a link to it can say "Not found".
            function readsOwn() {
                return isUser(uid) && (resource == null || isMember(resource.data.teamId));
            }

            function createsOwn(fields) {
                return isUser(uid) && request.resource.data.userId == uid
                    && creates(request.resource.data.teamId, fields.concat(['userId']));
            }

            allow get: if isUser(uid) && (resource == null || isCurrentSignIn(resource.data));
            allow update: if isUser(uid) && isCurrentSignIn(resource.data)
                && isProfile(request.resource.data) && changesOnly(
                    ['name', 'companyName', 'theme', 'timeZone', 'signature', 'onboardedAt']);

            match /folders/{id} {
                allow read: if readsOwn();
                allow create: if createsOwn(['name']) && isName(request.resource.data.name);
                allow update: if ownerChanges(resource.data.teamId, ['name'])
                    && isName(request.resource.data.name);
            }

            match /conversations/{conversationId} {
                function fields() {
                    return ['title', 'folderId', 'contextType', 'contextId', 'contextName'];
                }

                function isValid(chat) {
                    return isName(chat.title) && isIdOrNull(chat.folderId)
                        && chat.contextType in [null, 'company', 'opportunity', 'contact']
                        && isIdOrNull(chat.contextId) && isText(chat.contextName, 120);
                }

                allow read: if readsOwn();
                allow create: if createsOwn(fields()) && isValid(request.resource.data);
                allow update: if ownerChanges(resource.data.teamId, fields())
                    && isValid(request.resource.data);

                match /messages/{id} {
                    function isQuestion(message) {
                        return message.role == 'user' && message.conversationId == conversationId
                            && isText(message.text, 8000) && isIdOrNull(message.get('action', null));
                    }

                    allow read: if readsOwn();
                    allow create: if createsOwn(['conversationId', 'role', 'text', 'action'])
                        && isQuestion(request.resource.data);
                }
            }
        }

        match /teams/{teamId} {
            function isTeam(team) {
                return isName(team.name) && isText(team.website, 300) && isText(team.industry, 120)
                    && isText(team.description, 5000) && isText(team.brandVoice, 5000)
                    && isText(team.postalAddress, 500) && team.currency.matches('[A-Z]{3}');
            }

            function teamPath(collection, id) {
                return /databases/$(database)/documents/teams/$(teamId)/$(collection)/$(id);
            }

            function copiesCompany(record) {
                let company = get(teamPath('companies', record.companyId)).data;
                return record.companyName == company.name && record.matchScore == company.matchScore
                    && record.matchedIcpId == company.matchedIcpId;
            }

            function createsAtCompany(fields) {
                return creates(teamId,
                        fields.concat(['companyId', 'companyName', 'matchScore', 'matchedIcpId']))
                    && isId(request.resource.data.companyId) && copiesCompany(request.resource.data);
            }

            function readsAsOwner() {
                return isMember(teamId) && (resource == null || isUser(resource.data.ownerId));
            }

            allow get: if isMember(teamId);
            allow update: if isTeam(request.resource.data) && ownerChanges(teamId,
                ['name', 'website', 'industry', 'description', 'brandVoice', 'postalAddress',
                    'currency']);

            match /icps/{id} {
                function fields() {
                    return ['name', 'industries', 'employeeMin', 'employeeMax', 'regions',
                        'keywords'];
                }

                function isValid(icp) {
                    return isName(icp.name) && isTags(icp.industries) && isTags(icp.regions)
                        && isTags(icp.keywords) && isCountOrNull(icp.employeeMin)
                        && isCountOrNull(icp.employeeMax);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, fields()) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields()) && isValid(request.resource.data);
            }

            match /solutions/{id} {
                function isValid(solution) {
                    return isName(solution.name) && isText(solution.summary, 5000);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, ['name', 'summary'])
                    && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, ['name', 'summary'])
                    && isValid(request.resource.data);
            }

            match /personas/{id} {
                function fields() {
                    return ['title', 'seniority', 'department', 'painPoints'];
                }

                function isValid(persona) {
                    return isName(persona.title) && isText(persona.department, 120)
                        && persona.seniority in ['executive', 'vp', 'director', 'manager', 'individual']
                        && isTags(persona.painPoints);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, fields()) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields()) && isValid(request.resource.data);
            }

            // The server creates companies, since their id is their domain.
            match /companies/{id} {
                function isValid(company) {
                    return isName(company.name) && isText(company.industry, 120)
                        && isCountOrNull(company.employees) && isText(company.region, 120)
                        && isText(company.description, 5000) && company.named is bool
                        && company.status in ['new', 'saved', 'hidden']
                        && !(company.named && company.status == 'hidden') && isSearchable(company);
                }

                allow read: if isMember(teamId);
                allow update: if isValid(request.resource.data) && ownerChanges(teamId,
                    ['name', 'industry', 'employees', 'region', 'description', 'named', 'status',
                        'terms', 'nameKey']);
            }

            match /contacts/{id} {
                function fields() {
                    return ['name', 'title', 'email', 'phone', 'personaId', 'status', 'terms',
                        'nameKey'];
                }

                function isValid(contact) {
                    return isName(contact.name) && isText(contact.title, 120)
                        && (contact.email == null || isText(contact.email, 254))
                        && isText(contact.phone, 60) && isIdOrNull(contact.personaId)
                        && contact.status in ['new', 'saved', 'hidden'] && isSearchable(contact);
                }

                allow read: if isMember(teamId);
                allow create: if createsAtCompany(fields()) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields()) && isValid(request.resource.data);
            }

            match /opportunities/{id} {
                function fields() {
                    return ['name', 'amount', 'currency', 'stage', 'closeDate', 'contactIds',
                        'status', 'closedAt', 'lostReason', 'nextStep', 'nextStepDate',
                        'lastActivityAt', 'open', 'closeMonth', 'terms', 'nameKey'];
                }

                function isValid(deal) {
                    return isName(deal.name) && deal.currency.matches('[A-Z]{3}')
                        && deal.amount is int && deal.amount >= 0 && deal.amount <= 100000000000
                        && deal.stage in (deal.open
                            ? ['qualify', 'discover', 'propose', 'negotiate']
                            : ['closed_won', 'closed_lost'])
                        && isDayOrNull(deal.closeDate)
                        && deal.closeMonth == (deal.closeDate == null ? null : deal.closeDate[0:7])
                        && isIds(deal.contactIds, 100) && deal.status in ['new', 'saved', 'hidden']
                        && isCountOrNull(deal.closedAt) && isText(deal.lostReason, 500)
                        && isText(deal.nextStep, 500) && isDayOrNull(deal.nextStepDate)
                        && isCountOrNull(deal.get('lastActivityAt', null)) && isSearchable(deal);
                }

                allow read: if isMember(teamId);
                allow create: if createsAtCompany(fields()) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields()) && isValid(request.resource.data);
            }

            match /notes/{id} {
                function isValid(note) {
                    return isText(note.text, 10000) && note.text.trim().size() > 0
                        && note.targetType in ['company', 'contact', 'opportunity']
                        && isId(note.targetId) && isId(note.companyId);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, ['targetType', 'targetId', 'companyId', 'text'])
                    && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, ['text']) && isValid(request.resource.data);
            }

            match /cadences/{id} {
                function isStep(step, after) {
                    return step.keys().hasOnly(['id', 'dayOffset', 'subject', 'body'])
                        && step.dayOffset is int && step.dayOffset > after
                        && isText(step.subject, 300) && isText(step.body, 10000);
                }

                function follows(steps, index) {
                    return index >= steps.size() || isStep(steps[index], steps[index - 1].dayOffset);
                }

                // Rules have no loops.
                function isValid(cadence) {
                    let steps = cadence.steps;
                    return isName(cadence.name) && isList(steps, 10) && isStep(steps[0], -1)
                        && follows(steps, 1) && follows(steps, 2) && follows(steps, 3)
                        && follows(steps, 4) && follows(steps, 5) && follows(steps, 6)
                        && follows(steps, 7) && follows(steps, 8) && follows(steps, 9);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, ['name', 'steps']) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, ['name', 'steps'])
                    && isValid(request.resource.data);
            }

            // The server creates a source document, once it has checked the uploaded file.
            match /documents/{id} {
                function fields() {
                    return ['title', 'text', 'description', 'terms', 'nameKey'];
                }

                function isValid(document) {
                    return isName(document.title) && isText(document.text, 100000)
                        && isText(document.description, 5000) && isIds(document.sourceIds, 20)
                        && isSearchable(document);
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId, fields().concat(['kind', 'sourceIds']))
                    && request.resource.data.kind
                        in ['podcast', 'white_paper', 'blog', 'outreach', 'account_plan', 'poc']
                    && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields()) && isValid(request.resource.data)
                    && (resource.data.kind != 'source'
                        || request.resource.data.text == resource.data.text);
            }

            match /drafts/{id} {
                function fields() {
                    return ['to', 'subject', 'body', 'contactId', 'opportunityId', 'companyId'];
                }

                function isValid(draft) {
                    return isText(draft.to, 254) && isText(draft.subject, 300)
                        && isText(draft.body, 50000) && isIdOrNull(draft.contactId)
                        && isIdOrNull(draft.opportunityId) && isIdOrNull(draft.companyId);
                }

                // The server checks what these links name when it sends.
                function isNew(draft) {
                    return draft.state == 'draft' && isIdOrNull(draft.get('enrollmentId', null))
                        && isIdOrNull(draft.get('stepId', null))
                        && isIdOrNull(draft.get('threadId', null));
                }

                allow read: if isMember(teamId);
                allow create: if creates(teamId,
                        fields().concat(['state', 'enrollmentId', 'stepId', 'threadId']))
                    && isNew(request.resource.data) && isValid(request.resource.data);
                allow update: if ownerChanges(teamId, fields())
                    && resource.data.state in ['draft', 'failed'] && isValid(request.resource.data);
            }

            match /activities/{id} {
                function isValid(activity) {
                    return isName(activity.verb) && isName(activity.targetName)
                        && activity.targetType in ['company', 'contact', 'opportunity', 'document']
                        && isId(activity.targetId) && isIdOrNull(activity.companyId)
                        && isText(activity.detail, 600) && isName(activity.actorName)
                        && isUser(activity.actorId);
                }

                allow read: if isMember(teamId);
                allow create: if isValid(request.resource.data) && creates(teamId,
                    ['actorId', 'actorName', 'verb', 'targetType', 'targetId', 'targetName',
                        'companyId', 'detail']);
            }

            match /members/{id} {
                allow read: if isMember(teamId);
            }

            match /signals/{id} {
                allow read: if isMember(teamId);
            }

            match /enrollments/{id} {
                allow read: if isMember(teamId);
            }

            match /suppressions/{id} {
                allow read: if isMember(teamId);
            }

            match /replies/{id} {
                allow read: if readsAsOwner();
            }

            match /tombstones/{id} {
                allow read: if isMember(teamId);
            }

            match /jobs/{id} {
                allow read: if readsAsOwner();
            }
        }
    }
}
