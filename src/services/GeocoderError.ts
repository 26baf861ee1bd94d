/** `unavailable`: the device has no geocoder. `permission`: Android requires location permission for geocoding. */
export type GeocoderFailure = 'offline' | 'unavailable' | 'permission';

export class GeocoderError extends Error {
    readonly failure: GeocoderFailure;

    constructor(failure: GeocoderFailure, options?: ErrorOptions) {
        super(`Geocoding failed: failure=${failure}`, options);
        this.failure = failure;
    }
}
