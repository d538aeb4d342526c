package apptest

import (
	"maps"
	"net/http"
	"regexp"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"porchlight/server/api"
	"porchlight/server/internal/inboxtest"
	"porchlight/server/internal/jobs/jobstest"
)

// SignInCodePattern matches the code in a sign-in message.
var SignInCodePattern = regexp.MustCompile(`\b\d{6}\b`)

// Login is one person's way through the sign-in routes.
type Login struct {
	Contact        string
	InvitationCode string

	server *Server
}

// NewLogin returns a Login for contact, without an invitation code.
func (s *Server) NewLogin(contact string) *Login { return &Login{Contact: contact, server: s} }

// NewInvitedLogin returns a Login with the contact and code of invitation.
func (s *Server) NewInvitedLogin(invitation api.Invitation) *Login {
	return &Login{Contact: invitation.Contact, InvitationCode: invitation.Code, server: s}
}

// CheckInvitation calls POST /invitations/check.
func (l *Login) CheckInvitation() *Response {
	return l.server.NewClient().Post("/invitations/check", Object{"contact": l.Contact, "code": l.InvitationCode})
}

// RequestCode calls POST /auth/code.
func (l *Login) RequestCode() *Response {
	return l.server.NewClient().Post("/auth/code", api.SignInCodeRequest{
		Contact: l.Contact, InvitationCode: l.getInvitationCode(),
	})
}

// ReceiveCode requests a code and returns it from the newest message in the inbox.
func (l *Login) ReceiveCode() string {
	l.server.t.Helper()
	l.RequestCode().RequireStatus(http.StatusAccepted)
	messages := l.server.DeliverMessages()
	require.NotEmpty(l.server.t, messages)
	return SignInCodePattern.FindString(messages[len(messages)-1].Body)
}

// Verify calls POST /auth/verify.
func (l *Login) Verify(code string) *Response {
	return l.server.NewClient().Post("/auth/verify", api.SignInVerification{
		Contact: l.Contact, InvitationCode: l.getInvitationCode(), Code: code,
		Device: api.NewDevice{Platform: api.DevicePlatformIos, Label: "iPhone 15"},
	})
}

// SignIn completes the sign-in and returns a client for the new device.
func (l *Login) SignIn() *Client {
	l.server.t.Helper()
	return l.SignInWithCode(l.ReceiveCode())
}

// SignInWithCode is SignIn for a code that the test already has.
func (l *Login) SignInWithCode(code string) *Client {
	l.server.t.Helper()
	session := Decode[api.Session](l.Verify(code), http.StatusOK)
	return &Client{
		server: l.server, Token: session.Token, UserID: session.User.ID, DeviceID: session.Device.ID,
		Contact: session.User.Contact,
	}
}

func (l *Login) getInvitationCode() *string {
	if l.InvitationCode == "" {
		return nil
	}
	return &l.InvitationCode
}

// DeliverMessages finishes the queued jobs and returns the whole inbox. Jobs do not run before its
// first call.
func (s *Server) DeliverMessages() []inboxtest.Message {
	s.t.Helper()
	s.startJobQueue.Do(func() {
		stopped, err := s.App.StartJobQueue(s.t.Context())
		require.NoError(s.t, err)
		s.t.Cleanup(func() { <-stopped })
	})
	require.NoError(s.t, jobstest.WaitUntilIdle(s.t.Context(), s.Pool))
	return s.Inbox.ListMessages("")
}

// PostInvitation posts fields as an invitation, by default for the member Ines and for 7 days.
func (c *Client) PostInvitation(fields Object) *Response {
	invitation := Object{"displayName": "Ines", "contact": "ines@example.org", "role": "member", "expiresInDays": 7}
	maps.Copy(invitation, fields)
	return c.Post("/admin/invitations", invitation)
}

// CreateInvitation is PostInvitation for an invitation that must be accepted.
func (c *Client) CreateInvitation(fields Object) api.Invitation {
	c.server.t.Helper()
	return Decode[api.Invitation](c.PostInvitation(fields), http.StatusCreated)
}

// PatchUser changes a role or status. The client must be an administrator.
func (c *Client) PatchUser(userID uuid.UUID, update Object) *Response {
	return c.Patch("/admin/users/"+userID.String(), update)
}

// SetUserStatus is PatchUser for a status change that must be accepted.
func (c *Client) SetUserStatus(userID uuid.UUID, status api.UserStatus) api.User {
	c.server.t.Helper()
	return Decode[api.User](c.PatchUser(userID, Object{"status": status}), http.StatusOK)
}

// CountConcurrentStatuses makes callCount calls at once and returns the number of each status.
func CountConcurrentStatuses(callCount int, call func(index int) *Response) map[int]int {
	statuses := make([]int, callCount)
	var calls sync.WaitGroup
	for index := range callCount {
		calls.Go(func() { statuses[index] = call(index).Status })
	}
	calls.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
