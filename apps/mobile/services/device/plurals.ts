// Hermes has no Intl.PluralRules, and without it i18next gives Arabic only English's two forms.
import 'intl-pluralrules';
