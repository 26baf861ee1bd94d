import * as fc from 'fast-check';
import { parseCoordinate, parseCoordinatePair } from '@/core/places/coordinates';
import { validatePlaceForm } from '@/core/places/placeForm';
import { createDegreesArbitrary, SEEDED } from '../support/arbitraries';

test.each([
    ['55.75', 55.75],
    ['55,75', 55.75],
    [' \u00a055.75\t', 55.75],
    ['+55.75', 55.75],
    ['55.75°', 55.75],
    ['55.75,', 55.75],
    ['-33.87', -33.87],
    ['−33,87', -33.87],
    ['– 33.87', -33.87],
    ['33.87 S', -33.87],
    ['s33.87', -33.87],
    ['33.87° South', -33.87],
    ['55°45′ с. ш.', 55.75],
    ['55°45′ Ю.Ш.', -55.75],
    [`55°45'21"N`, 55.755833],
    ['55° 45’ 21,5”', 55.755972],
    ['55°45.5', 55.758333],
    ['-0°30′', -0.5],
    ['-0', 0],
    ['90', 90],
])('latitude "%s" is %d', (text, value) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ value });
});

test.each([
    ['74,01 з. д.', -74.01],
    ['37.62 в.д.', 37.62],
    ['W 74.01', -74.01],
    ['-180', -180],
])('longitude "%s" is %d', (text, value) => {
    expect(parseCoordinate(text, 'longitude')).toEqual({ value });
});

test.each([
    ['  ', 'empty'],
    ['5 5', 'ambiguous'],
    ['59,9,4', 'ambiguous'],
    ['55, 75', 'ambiguous'],
    ['55.5°30′', 'ambiguous'],
    ['55°.75', 'ambiguous'],
    [`55°45'21s`, 'ambiguous'],
    ['Moscow', 'notANumber'],
    ['1e1', 'notANumber'],
    ['0x10', 'notANumber'],
    ['--5', 'notANumber'],
    ['.', 'notANumber'],
    ['-33.87 S', 'signAndHemisphere'],
    ['-33.87 N', 'signAndHemisphere'],
    ['N 33 S', 'signAndHemisphere'],
    ['33.87 E', 'wrongHemisphere'],
    ['55°60′', 'minutesOutOfRange'],
    ['90.000001', 'outOfRange'],
    ['90°0′1″', 'outOfRange'],
    ['55.1234567', 'tooManyDecimals'],
])('latitude "%s" is refused as %s', (text, error) => {
    expect(parseCoordinate(text, 'latitude')).toEqual({ error });
});

test('a huge input is refused before parsing', () => {
    expect(parseCoordinate('5 '.repeat(1e6), 'latitude')).toEqual({ error: 'tooLong' });
});

test('a decimal comma, padding and a Unicode minus never change the value', () => {
    const property = fc.property(createDegreesArbitrary(180), (value) => {
        const text = ` ${value.toFixed(6).replace('.', ',').replace('-', '−')} `;
        expect(parseCoordinate(text, 'longitude')).toEqual({ value });
    });
    fc.assert(property, SEEDED);
});

test.each([
    ['55.75582600001, 37.6172999999', 55.755826, 37.6173],
    ['55.75,37.62', 55.75, 37.62],
    ['55,75 37,62', 55.75, 37.62],
    ['55,75; 37,62', 55.75, 37.62],
    ['(-33.87, -70.67)', -33.87, -70.67],
    [`55°45'00.0"N 37°37'12.0"E`, 55.75, 37.62],
    ['55°45′ с. ш. 37°37′12″ в. д.', 55.75, 37.62],
    ['33.87° S, 151.21° E', -33.87, 151.21],
])('the pasted pair "%s" is %d, %d', (text, latitude, longitude) => {
    expect(parseCoordinatePair(text)).toEqual({ latitude, longitude });
});

test.each(['55,75', '55, 75', '5 5', '59,9,4', '55° 45.5', '55° 75.5', '95.5, 37.6', 'N55 45.123', '55.75 – 37.62'])(
    '"%s" is not a pair',
    (text) => {
        expect(parseCoordinatePair(text)).toBeNull();
    },
);

test('the form reports one error for each invalid field', () => {
    expect(validatePlaceForm({ name: ' ', latitude: '91', longitude: '' })).toEqual({
        name: 'nameEmpty',
        latitude: 'outOfRange',
        longitude: 'empty',
    });
});

test('a name is limited to 60 code points', () => {
    expect(validatePlaceForm({ name: '🪷'.repeat(60) })).toEqual({});
    expect(validatePlaceForm({ name: 'я'.repeat(61) })).toEqual({ name: 'nameTooLong' });
});
