// The headings that stand for each field, best first. Case, accents, spaces and punctuation do not
// matter, and a heading may start with its kind's own noun, as in "Deal - Title".

const list = (...parts) => parts.join(', ').split(/,\s*/);

const COMPANY = `company name, account name, organization name, organisation name, company,
    organization, organisation, account, business name, org name, org, firm, firm name, employer,
    firma, firmenname, unternehmensname, unternehmen, nom de l entreprise, nom du compte,
    raison sociale, entreprise, societe, nombre de la empresa, nombre de la cuenta, razon social,
    nome da empresa, empresa, organizacion, organizacao, ragione sociale, azienda, bedrijfsnaam,
    bedrijf, organisatie, foretag, virksomhed, компания`;
const CUSTOMER = 'customer name, client name, customer, client, kunde, kund, klant, cliente';
const SITE = `domain, domain name, primary domain, website, website url, website domain, web address,
    homepage, homepage url, webseite, site web, site internet, sitio web, pagina web, sito web,
    webbplats, hemsida`;
const INDUSTRY = `industry, primary industry, industries, gics sector, sector, vertical, category,
    gics sub industry, sub industry, market, branche, secteur d activite, secteur, activite,
    industria, setor, settore, bransch`;
const EMPLOYEES = `employees, number of employees, no of employees, num employees, employee count,
    full time employees, headcount, company size, team size, employee range, size range, staff,
    workers, mitarbeiter, mitarbeiterzahl, anzahl der mitarbeiter, anzahl mitarbeiter, effectif,
    effectifs, nombre d employes, empleados, numero de empleados, funcionarios, dipendenti,
    medewerkers, anstallda`;
const EMAIL = `email, email address, work email, email work, business email, primary email,
    email 1 value, email 1, mail, email adresse, adresse email, courriel, correo,
    correo electronico, e post, email 2 value, email 2 address, email 2, secondary email,
    email 3 address, email home, home email, personal email, email other, other email`;

const COMPANY_LINK = {
    companyName: list(
        'associated company primary, primary associated company, associated company',
        'associated company name, zugeordnetes unternehmen, entreprise associee, empresa asociada',
        COMPANY,
        'account name account name, organization 1 name, current company',
    ),
    companyDomain: list(
        `company domain, company domain name, company website, company url, account website,
        organization website, organization domain`,
        SITE,
    ),
    companyExternalId: list(
        `account id, account name id, associated company ids primary, primary associated company id,
        associated company ids, associated company id, company id, company record id,
        organization id, organisation id, org id, apollo account id`,
    ),
    companyId: ['tackline company id'],
};

const BOOKKEEPING = {
    id: ['tackline id'],
    externalId: list('record id, id, hs object id, external id, crm id, salesforce id, uuid'),
    owner: list(
        `owner email, owner, owner name, assigned to, sales agent, sales rep, salesperson, rep,
        account executive`,
    ),
};

export const OWN_NOUNS = {
    companies: list(
        'company, organization, organisation, account, business, startup',
        'unternehmen, entreprise, empresa, organizacion, organizacao',
    ),
    contacts: list('contact, person, lead, prospect, attendee, kontakt, personne, persona, pessoa'),
    opportunities: list(
        'deal, opportunity, potential, opp, lead, current',
        'transaction, opportunite, affaire, negocio, oportunidad, oportunidade, opportunita',
    ),
    signals: list('signal, news, article, event'),
};

export const VOCABULARY = {
    companies: {
        name: list(COMPANY, 'name', CUSTOMER, 'legal name, business, brand, security, title, nom'),
        domain: list(SITE, 'nom de domaine, url, web, www, internet, link, site'),
        industry: list(INDUSTRY),
        employees: list(EMPLOYEES, 'size'),
        region: list(
            `country, country region, country or region, billing country, hq country,
            headquarters country,
            country of address, address country, country name, country code, billing country code,
            shipping country, land, land region, pays, pays region, pais, pais region, paese, nazione,
            region`,
        ),
        city: list(
            `headquarters location, hq location, headquarters, hq, office location, location, locality, city,
            billing city, hq city, headquarters city, town, ort, stadt, ville, ciudad, cidade`,
        ),
        state: list(
            `state, state region, state province, billing state, billing state province, hq state,
            headquarters state, state code, province`,
        ),
        description: list(
            `description, short description, long description, about, about us, overview, summary,
            one liner, seo description, tagline, beschreibung, descripcion, descricao`,
        ),
        named: list('named account, target account'),
        ...BOOKKEEPING,
        externalId: [...BOOKKEEPING.externalId, 'apollo account id', 'org id'],
    },
    contacts: {
        name: list(
            `full name, name, contact, person, contact person, display name, customer name,
            client name, ansprechpartner, nom complet, nombre completo, nom, nombre, nome, namn`,
        ),
        firstName: list(
            'first name, given name, first, forename, fname',
            'vorname, prenom, voornaam, fornamn, fornavn, imie, имя',
        ),
        middleName: list('middle name, additional name, tussenvoegsel'),
        lastName: list(
            `last name, family name, surname, last, lname, nachname, nom de famille, apellido,
            apellidos, sobrenome, cognome, achternaam, efternamn, efternavn, etternavn, nazwisko,
            фамилия`,
        ),
        title: list(
            `job title, organization title, organization 1 title, position, title, designation,
            job position, role, job role, job, occupation, funktion, poste, fonction, cargo, puesto,
            profession, functie, stilling, stanowisko, должность, titel`,
        ),
        email: list(EMAIL),
        phone: list(
            `phone, phone number, primary phone, work direct phone, direct phone,
            direct phone number, first phone, telefon geschaftlich,
            business phone, work phone, phone work, phone 1 value, phone 1, telephone, tel, telefon,
            telefono, telefone, mobile, mobile phone, mobile phone number, mobile number,
            phone mobile, cell, cell phone, phone 2 value, office phone, corporate phone, home phone,
            phone home, other phone, phone other, contact number`,
        ),
        ...COMPANY_LINK,
        industry: list('company industry', INDUSTRY).filter(name => name !== 'category'),
        employees: list('company employees', EMPLOYEES),
        region: list('company country, company location, company region'),
        optedOut: list(
            `email opt out, has opted out of email, unsubscribed from all email, hs email optout,
            opted out, unsubscribed, do not email, do not contact`,
        ),
        ...BOOKKEEPING,
        externalId: [...BOOKKEEPING.externalId, 'apollo contact id'],
    },
    opportunities: {
        name: list(`name, opportunity name, title, deal, opportunity,
            project name, project, topic, record, titel, projekt,
            nom, titre, nombre, nome, titulo, opportunite, oportunidad, opportunita`),
        ...COMPANY_LINK,
        companyName: [...COMPANY_LINK.companyName, ...list(CUSTOMER, 'prospect')],
        amount: list(
            `amount, value, close value, deal size, contract value, total value, total amount,
            estimated value, est value, est revenue, estimated revenue, acv, tcv, arr, price, revenue,
            betrag, wert, montant, valeur, valor, importe, importo, bedrag, belopp, expected revenue`,
        ),
        currency: list(
            'currency, currency code, currency iso code, currency of value, amount currency, wahrung',
            'devise, moneda, moeda',
        ),
        stage: list(
            'stage, stage name, sales stage, pipeline stage, phase, fase, etapa, etape',
            'status, statut, estado',
        ),
        outcome: list('status, outcome, final outcome, won or lost, won lost, statut, estado'),
        won: list('is won, won, is closed won, hs is closed won'),
        closed: list('is closed, closed, is deal closed, hs is closed'),
        closeDate: list(
            `close date, closing date, expected close date, expected closing date, expected close,
            estimated close date, est close date, target close date, close, closes, closed date,
            expected closing, abschlussdatum, schlusstermin, date de cloture, fecha de cierre`,
        ),
        closedOn: list(
            'closed on, deal closed on, actual close date, close time, won time, lost time',
        ),
        product: list('product, product name, products, service'),
        nextStep: list('next step, next steps, hs next step, next action'),
        nextStepDate: list('next step date, next action date, follow up date'),
        lostReason: list('lost reason, closed lost reason, loss reason, reason for loss'),
        contactName: list(
            'contact name, contact person, person name, person, contact, primary contact',
            'associated contact',
        ),
        contactEmail: list(
            'contact email, person email, person email work, person email other, person email home',
            'email',
        ),
        ...BOOKKEEPING,
    },
    signals: {
        title: list('title, headline, signal'),
        url: list('url, link, source url'),
        companyName: list(COMPANY),
        companyDomain: COMPANY_LINK.companyDomain,
        kind: list('kind, type, category'),
        publishedAt: list('published at, published, published date, publish date, pub date, date'),
    },
};

/** For a field that no heading names exactly: what a longer heading for it contains. */
export const LOOSE_HEADINGS = {
    companies: {
        name: /^(?!.*(parent|owner|contact)).*(company|organi[sz]ation).*name|^nameof/,
        domain: /website|domain|homepage/,
        industry: /(industry|sector)(?!.*(code|id$))/,
        employees: /^(?!.*(per|growth|change)).*(employee|headcount|staff$)/,
        region: /country|headquarter/,
        description: /description/,
    },
    contacts: {
        email: /^(?!.*(owner|assistant|manager|by)).*email/,
        phone: /^(?!.*(phonetic|label|type|assistant)).*(phone|telefo|mobile)/,
        title: /jobtitle|^current(title|position|role)/,
    },
    opportunities: {
        amount: /^(?!.*(weighted|gewichtet|forecast|proposition)).*(amount|value|betrag|^wert|montant)/,
        closeDate:
            /clos(e|ing).*(date|dt$|at$)|(date|expected).*clos|abschluss|fermeture|cierre|fechamento|chiusura|sluiting/,
        stage: /stage(name|label)?$|statuslabel$/,
    },
    signals: {},
};
