// Runs before the app in Jest and in the browser, so that a dependency on one of these fails here as on a phone.
for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) {
        delete Intl[name];
    }
}
delete Array.prototype.toSorted;
