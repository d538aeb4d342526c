package devices_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func postLocation(client *apptest.Client, latitude, longitude float64) {
	update := apptest.Object{"locationConsent": true, "latitude": latitude, "longitude": longitude}
	client.Post("/devices/location", update).RequireStatus(http.StatusNoContent)
}

func withdrawConsent(client *apptest.Client) {
	client.Post("/devices/location", apptest.Object{"locationConsent": false}).RequireStatus(http.StatusNoContent)
}

func TestLocationIsRoundedAndNamed(t *testing.T) {
	t.Parallel()
	_, _, member := startWithUsers(t)

	postLocation(member, 38.7223, -9.1393)

	device := getOwnDevice(t, member)
	assert.Equal(t, new(38.7), device.LastApproxLat)
	assert.Equal(t, new(-9.1), device.LastApproxLon)
	assert.Equal(t, new("Lisbon"), device.AreaName)
}

func TestCoordinatesWithoutConsentAreNotStored(t *testing.T) {
	t.Parallel()
	_, _, member := startWithUsers(t)
	update := apptest.Object{"locationConsent": false, "latitude": 38.7, "longitude": -9.1}

	member.Post("/devices/location", update).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getOwnDevice(t, member).LastApproxLat)
}

func TestConsentIsStoredWithoutCoordinates(t *testing.T) {
	t.Parallel()
	_, _, member := startWithUsers(t)

	member.Post("/devices/location", apptest.Object{"locationConsent": true}).RequireStatus(http.StatusNoContent)

	assert.True(t, getOwnDevice(t, member).LocationConsent)
}

func TestWithdrawalErasesCoordinatesAndAreas(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	postLocation(member, 38.7, -9.1)

	withdrawConsent(member)

	var areaCount int
	require.NoError(t, server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM device_areas").Scan(&areaCount))
	assert.Zero(t, areaCount)
	assert.Nil(t, getOwnDevice(t, member).LastApproxLat)
}

func TestFirstLocationJustBeyond500KmIsUnusual(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	newDevice := server.CreateDevice(member)
	postLocation(member, 40, 0)
	member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)

	postLocation(newDevice, 44.5, 0) // 500.4 km

	device := getOwnDevice(t, newDevice)
	assert.Equal(t, new(api.UnusualReasonDistantLocation), device.UnusualReason)
	assert.Equal(t, new(500), device.UnusualDistanceKm)
}

func TestFirstLocationJustWithin500KmIsNotUnusual(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	newDevice := server.CreateDevice(member)
	postLocation(member, 40, 0)

	postLocation(newDevice, 44.4, 1.2) // 499.2 km

	assert.False(t, getOwnDevice(t, newDevice).Unusual)
}

func TestLocationNearAnyEarlierAreaIsNotUnusual(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	newDevice := server.CreateDevice(member)
	postLocation(member, 38.7, -9.1)
	postLocation(member, 43.7, -79.4)

	postLocation(newDevice, 41.1, -8.6)

	assert.False(t, getOwnDevice(t, newDevice).Unusual)
}

func TestAreasOfOtherUsersAreNotCompared(t *testing.T) {
	t.Parallel()
	_, admin, member := startWithUsers(t)
	postLocation(admin, 38.7, -9.1)

	postLocation(member, 43.7, -79.4)

	assert.False(t, getOwnDevice(t, member).Unusual)
}

func TestDistanceIsEvaluatedOnlyAtTheFirstUpload(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	postLocation(server.CreateDevice(member), 38.7, -9.1)
	postLocation(member, 38.7, -9.1)
	withdrawConsent(member)

	postLocation(member, 43.7, -79.4)

	assert.False(t, getOwnDevice(t, member).Unusual)
}
