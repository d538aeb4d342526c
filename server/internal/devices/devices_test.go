package devices_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/app/apptest"
)

func startWithUsers(t *testing.T) (server *apptest.Server, admin, member *apptest.Client) {
	t.Helper()
	server = apptest.StartServer(t)
	return server, server.CreateAdmin("Ana"), server.CreateMember("Rui")
}

func listDevices(client *apptest.Client, path string) []api.Device {
	return apptest.Decode[api.DeviceList](client.Get(path), http.StatusOK).Devices
}

func getOwnDevice(t *testing.T, client *apptest.Client) api.Device {
	t.Helper()
	devices := listDevices(client, "/devices")
	index := slices.IndexFunc(devices, func(device api.Device) bool { return device.ID == client.DeviceID })
	require.NotEqual(t, -1, index)
	return devices[index]
}

func TestOwnListOmitsOtherUsersAndEndedSessions(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	tablet := server.CreateDevice(member)

	member.Delete("/devices/" + tablet.DeviceID.String()).RequireStatus(http.StatusNoContent)

	devices := listDevices(member, "/devices")
	require.Len(t, devices, 1)
	assert.Equal(t, member.DeviceID, devices[0].ID)
}

func TestDeviceOfAnotherUserCannotBeSignedOut(t *testing.T) {
	t.Parallel()
	_, admin, member := startWithUsers(t)

	member.Delete("/devices/"+admin.DeviceID.String()).RequireError(http.StatusNotFound, "not_found")

	admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestRevocationEndsTheSessionAndClosesItsSocket(t *testing.T) {
	t.Parallel()
	_, admin, member := startWithUsers(t)
	socket := member.OpenSocket()

	admin.Delete("/admin/devices/" + member.DeviceID.String()).RequireStatus(http.StatusNoContent)

	member.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	socket.RequireFrame("device.revoked")
	socket.RequireClose(4401)
}

func TestSignInNotifiesTheUserAndAdministratorsOnly(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	adminSocket, memberSocket, otherSocket := admin.OpenSocket(), member.OpenSocket(), server.CreateMember("Tia").OpenSocket()

	server.NewLogin(member.Contact).SignIn()

	assert.Equal(t, []string{"admin.changed"}, adminSocket.ReadPendingTypes())
	assert.Equal(t, []string{"devices.changed"}, memberSocket.ReadPendingTypes())
	assert.Empty(t, otherSocket.ReadPendingTypes())
}

func TestLastSeenIsWrittenAtMostOnceAMinute(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)

	server.Clock.Advance(59 * time.Second)
	assert.Equal(t, "12:00:00", getOwnDevice(t, member).LastSeenAt.Format(time.TimeOnly))
	server.Clock.Advance(time.Second)
	assert.Equal(t, "12:01:00", getOwnDevice(t, member).LastSeenAt.Format(time.TimeOnly))
}

func TestSignInTenMinutesAfterAnEndedSessionBeganIsUnusual(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	member.Post("/auth/sign-out", nil).RequireStatus(http.StatusNoContent)
	server.Clock.Advance(10 * time.Minute)

	device := getOwnDevice(t, server.NewLogin(member.Contact).SignIn())

	assert.True(t, device.Unusual)
	assert.Equal(t, new(api.UnusualReasonConcurrentSignIn), device.UnusualReason)
}

func TestLaterSignInIsNotUnusualDespiteRecentActivity(t *testing.T) {
	t.Parallel()
	server, _, member := startWithUsers(t)
	server.Clock.Advance(10*time.Minute + time.Second)
	member.Get("/me")
	server.CreateMember("Tia")

	assert.False(t, getOwnDevice(t, server.NewLogin(member.Contact).SignIn()).Unusual)
}

func TestAdministratorSeesFlaggedDevicesFirst(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	flagged := server.NewLogin(member.Contact).SignIn()
	server.Clock.Advance(time.Hour)

	assert.Equal(t, flagged.DeviceID, listDevices(admin, "/admin/devices")[0].ID)
}

func TestReviewClearsTheFlag(t *testing.T) {
	t.Parallel()
	server, admin, member := startWithUsers(t)
	flagged := server.NewLogin(member.Contact).SignIn()

	admin.Post("/admin/devices/"+flagged.DeviceID.String()+"/review", nil).RequireStatus(http.StatusNoContent)

	assert.False(t, getOwnDevice(t, flagged).Unusual)
}

func TestUpdatingLastSeenLeavesLaterCommitsSynchronous(t *testing.T) {
	t.Parallel()
	server := apptest.StartServer(t)
	member := server.CreateMember("Rui")
	server.Clock.Advance(time.Hour)

	member.Get("/me").RequireStatus(http.StatusOK)

	connections := server.Pool.AcquireAllIdle(t.Context())
	assert.NotEmpty(t, connections)
	for _, connection := range connections {
		var isUnchanged bool
		err := connection.QueryRow(t.Context(),
			"SELECT setting = reset_val FROM pg_settings WHERE name = 'synchronous_commit'").Scan(&isUnchanged)
		connection.Release()
		require.NoError(t, err)
		assert.True(t, isUnchanged)
	}
}
