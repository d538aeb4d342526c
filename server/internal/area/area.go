// Package area computes with approximate locations. It names them offline, from Josh Baker's
// public-domain table of 10,000 cities (github.com/tidwall/cities).
package area

import (
	"math"

	"github.com/tidwall/cities"
)

const (
	earthRadiusKm = 6371.0088
	// Beyond maxCityDistanceKm an area has no name, because "near" would mislead.
	maxCityDistanceKm = 150
	// Rounding moves a point by up to 8 km, so a suburb that is this much nearer than its city is
	// no better a name.
	suburbMarginKm = 12
)

// Area is a position in degrees.
type Area struct {
	Latitude  float64
	Longitude float64
}

// Round returns the area of a position: both coordinates rounded to one decimal.
func Round(latitude, longitude float64) Area {
	return Area{Latitude: roundCoordinate(latitude), Longitude: roundCoordinate(longitude)}
}

// roundCoordinate converts through int, which turns negative zero into zero.
func roundCoordinate(degrees float64) float64 { return float64(int(math.Round(degrees*10))) / 10 }

// ComputeDistanceKm returns the great-circle distance to other, by the haversine formula.
func (a Area) ComputeDistanceKm(other Area) float64 {
	const radiansPerDegree = math.Pi / 180
	latitudeSine := math.Sin((other.Latitude - a.Latitude) * radiansPerDegree / 2)
	longitudeSine := math.Sin((other.Longitude - a.Longitude) * radiansPerDegree / 2)
	haversine := latitudeSine*latitudeSine +
		math.Cos(a.Latitude*radiansPerDegree)*math.Cos(other.Latitude*radiansPerDegree)*longitudeSine*longitudeSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}

// FindCityName returns the name of a city near a, or nil when the table has none.
func (a Area) FindCityName() *string {
	var nearest cities.City
	nearestDistance := math.Inf(1)
	for _, city := range cities.Cities {
		if distance := a.computeCityDistanceKm(city); distance < nearestDistance {
			nearest, nearestDistance = city, distance
		}
	}
	if nearestDistance > maxCityDistanceKm {
		return nil
	}
	// The table lists the cities of a country by descending population.
	for _, city := range cities.Cities {
		if city.Country == nearest.Country && a.computeCityDistanceKm(city) <= nearestDistance+suburbMarginKm {
			return &city.City
		}
	}
	return &nearest.City
}

func (a Area) computeCityDistanceKm(city cities.City) float64 {
	return a.ComputeDistanceKm(Area{Latitude: city.Latitude, Longitude: city.Longitude})
}
